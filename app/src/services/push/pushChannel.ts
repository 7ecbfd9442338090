export interface PushMessage {
  postId: string;
  title: string;
  body: string;
}

/** Tells the app of new posts. Each method returns the function that undoes it. */
export interface PushChannel {
  subscribe(userId: string): () => void;
  onMessage(listener: (message: PushMessage) => void): () => void;
}
