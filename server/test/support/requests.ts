/** Sends `count` requests concurrently and returns the number of responses with each status. */
export const countStatuses = async (
  count: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
): Promise<Record<number, number>> => {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
};

export const createWrongCode = (code: string): string => (code === '000000' ? '000001' : '000000');
