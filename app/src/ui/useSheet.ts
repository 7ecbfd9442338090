import { useCallback, useState } from 'react';

/** `const [sheet, showSheet] = useSheet()`, for `<Sheet {...sheet}>` or `<Menu {...sheet}>`. */
export function useSheet(): [sheet: { open: boolean; onClose: () => void }, show: () => void] {
  const [open, setOpen] = useState(false);
  const onClose = useCallback(() => setOpen(false), []);
  const show = useCallback(() => setOpen(true), []);
  return [{ open, onClose }, show];
}
