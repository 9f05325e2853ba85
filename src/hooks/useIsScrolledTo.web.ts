import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { ScrolledTo } from './useIsScrolledTo';

export function useIsScrolledTo(): ScrolledTo {
  const ref = useRef<View & Element>(null);
  const [isScrolledTo, setScrolledTo] = useState(true);
  useEffect(() => {
    const observer = new IntersectionObserver(changes =>
      changes.forEach(change => setScrolledTo(change.isIntersecting)),
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);
  return { ref, isScrolledTo };
}
