/** Sends a request to a fake and rejects unless the response has a 2xx status. */
export async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${options?.method ?? 'GET'} ${url}: ${response.status}`);
  return response;
}

export async function postJson<Result = void>(url: string, body: unknown): Promise<Result> {
  const response = await sendRequest(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Result;
}
