import { useCallback, useState } from 'react';

/** The state of a sheet. Spread `props` on it. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { open, props: { isOpen, onClose } };
}
