import type { DataHost } from '@/services/DataHost';

/** Expo's global `fetch` streams the body, so an oversized file is abandoned early. */
export function createHttpDataHost(baseUrl: string | undefined): DataHost {
  return {
    async fetchText(path, { timeoutMs, maxByteCount }) {
      if (baseUrl === undefined) throw new Error('No data host URL is configured');
      const url = `${baseUrl.replace(/\/$/, '')}/data/${path}`;
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), timeoutMs);
      try {
        // No cookies: a host must not be able to identify an installation.
        const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
        if (response.status !== 200 || !response.body) {
          throw new Error(`GET ${url} returned status ${response.status}`);
        }
        return await readText(response.body, maxByteCount);
      } finally {
        clearTimeout(timeout);
        controller.abort();
      }
    },
  };
}

async function readText(body: ReadableStream<Uint8Array>, maxByteCount: number): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > maxByteCount) throw new Error(`Response exceeds maxByteCount ${maxByteCount}`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
