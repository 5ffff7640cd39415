import { useEffect, useState } from 'react';
import { watchConnection } from '../../../services/platform/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => watchConnection(setOnline), []);
  return online;
}
