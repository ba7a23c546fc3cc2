import { useEffect } from 'react';

export function useWindowTitle(title: string | undefined) {
  useEffect(() => {
    if (title !== undefined) document.title = `${title} · Retail Merchant`;
  }, [title]);
}
