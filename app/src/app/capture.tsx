export { CaptureScreen as default } from '../features/camera/CaptureScreen';
