/** Hands over each line of a streamed body as soon as it is whole. */
export async function readLines(body: ReadableStream<Uint8Array>, onLine: (line: string) => void): Promise<void> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const [first = '', ...rest] = decoder.decode(chunk.value, { stream: true }).split('\n');
    unfinished += first;
    for (const next of rest) {
      onLine(unfinished);
      unfinished = next;
    }
  }
  onLine(unfinished);
}
