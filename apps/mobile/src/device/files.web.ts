export async function fileAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function offerFile(name: string, type: string, content: string) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
