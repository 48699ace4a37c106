export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}
