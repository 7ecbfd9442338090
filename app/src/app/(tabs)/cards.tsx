export { BooksScreen as default } from '../../features/books/BooksScreen';
