export { IntroEditorScreen as default } from '../../features/admin/design/IntroEditorScreen';
