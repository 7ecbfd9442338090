import { pathToFileURL } from 'node:url';
import { StartError } from '../startError';
import type { SmsSender } from './smsSender';

export async function loadSmsSender(path: string): Promise<SmsSender> {
  const { default: sender } = await import(pathToFileURL(path).href).catch((error: Error) => {
    throw new StartError(`SMS_SENDER_MODULE: ${path} could not be loaded: ${error.message.split('\n')[0]}`);
  });
  if (typeof sender?.send !== 'function') {
    throw new StartError(`SMS_SENDER_MODULE: the default export of ${path} must have send(phone, text).`);
  }
  return sender;
}
