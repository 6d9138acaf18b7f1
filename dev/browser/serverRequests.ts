export async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  // Chromium's HTTP cache would queue a request behind any other for the same URL.
  const response = await fetch(url, { cache: 'no-store', ...options });
  if (!response.ok) throw new Error(`Request failed: url=${url}, status=${response.status}`);
  return response;
}

export async function requestJson<Body>(url: string, options?: RequestInit): Promise<Body> {
  return (await sendRequest(url, options)).json() as Promise<Body>;
}

export function createJsonRequest(method: string, body: unknown): RequestInit {
  return { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}
