import { createConnection } from '@inyeon/app/services/api/connection';
import type { PushChannel, PushMessage } from '@inyeon/app/services/push/pushChannel';
import type { Services } from '@inyeon/app/services/services';
import { USER_HEADER } from '@inyeon/contract';

const POLL_MS = 2_000;

/** Stands in for a push transport by asking the server for the posts after the last one seen. */
export function pollingPush({ serverUrl, transport, tokenStore }: Services): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();

  async function poll(userId: string, signal: AbortSignal): Promise<void> {
    const token = tokenStore.load();
    const headers = { [USER_HEADER]: userId, ...(token && { authorization: `Bearer ${token}` }) };
    const { posts } = createConnection({ serverUrl, transport, headers, onOutcome: () => undefined }).client;

    let since: string | undefined;
    async function deliverNewPosts(): Promise<void> {
      since ??= (await posts.list({ limit: 1 }, { signal })).items[0]?.createdAt ?? new Date(0).toISOString();
      for (const post of (await posts.list({ since }, { signal })).items) {
        since = post.createdAt;
        if (!post.mine)
          listeners.forEach((listener) =>
            listener({ postId: post.id, title: post.title, body: post.excerpt }),
          );
      }
    }

    while (!signal.aborted) {
      // After a failure, the next round asks from the same place.
      await deliverNewPosts().catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
  }

  return {
    subscribe(userId) {
      const controller = new AbortController();
      void poll(userId, controller.signal);
      return () => controller.abort();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
