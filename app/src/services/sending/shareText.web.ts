// A PC's messengers take text from the clipboard.
export { copyText as shareText } from './copyText';
