/** Supplied by the operator. `phone` is in E.164; a rejection tells the user that the message was not sent. */
export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}
