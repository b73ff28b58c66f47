export async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Expected a 2xx status from ${url}, received ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
