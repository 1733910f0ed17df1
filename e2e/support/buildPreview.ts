export default async function buildPreview() {
  const { build } = await import('vite');
  await build({ logLevel: 'warn' });
}
