import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What is at a picker's URI, in a form that `fetch` can upload. */
export async function fileAt(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Offers a file that the app has made: to share or save on a phone, as a download in a browser. */
export async function offerFile(name: string, mimeType: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** The same for a file of the server's, which goes straight to the disk. */
export async function offerDownload(
  name: string,
  mimeType: string,
  from: { uri: string; headers: Record<string, string> },
) {
  const file = await File.downloadFileAsync(from.uri, new File(Paths.cache, name), {
    headers: from.headers,
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType });
}
