import type { Job } from '@/domain/job';

const CHUNK_LENGTH = 16 * 1024;

export function splitBytes(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_LENGTH) }, (_, index) =>
    bytes.subarray(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );
}

/** Streams `chunks` on demand, reporting to `job` the fraction that has been requested. */
export function createByteStream(chunks: readonly Uint8Array[], job: Job): ReadableStream<Uint8Array> {
  let index = 0;
  return new ReadableStream<Uint8Array>(
    {
      async pull(controller) {
        if (index > 0) await job.reportProgress(index / chunks.length);
        const chunk = chunks[index++];
        if (chunk) controller.enqueue(chunk);
        else controller.close();
      },
    },
    { highWaterMark: 0 },
  );
}

export async function consumeStream(
  stream: ReadableStream<Uint8Array>,
  consumeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const reader = stream.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read())
    consumeChunk(result.value);
}
