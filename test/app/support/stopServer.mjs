export default async function stop() {
  for (const cleanUp of globalThis.cleanUps) await cleanUp();
}
