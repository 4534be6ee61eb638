import { createContext, useContext, useState, type ReactNode } from 'react';
import type { Profile } from '../../rules/records';

const ChildContext = createContext<Profile | null>(null);
const ChooseChildContext = createContext<(child: Profile) => void>(() => {});

/** Remembers who was picked. */
export function ChildProvider({ children }: { children: ReactNode }) {
  const [child, setChild] = useState<Profile | null>(null);
  return (
    <ChooseChildContext value={setChild}>
      <ChildContext value={child}>{children}</ChildContext>
    </ChooseChildContext>
  );
}

/** The child who is practising, on every screen behind the picker. */
export function useChild(): Profile {
  return useContext(ChildContext)!;
}

export function useChooseChild() {
  return useContext(ChooseChildContext);
}
