import { useEffect, useState } from 'react';
import { usePlatformServices } from '../contexts/ServicesContext';
import { useAppState } from '../contexts/StoreContext';

/** The saved photo as base64: undefined while it loads, null with no photo or a lost file. */
export function usePhoto(): string | null | undefined {
  const { photoFiles } = usePlatformServices();
  const path = useAppState(state => state.data.profile.avatarUri);
  const [loaded, setLoaded] = useState<{ path: string; photo: string | null }>();

  useEffect(() => {
    if (path === null) return;
    void photoFiles
      .read(path)
      .catch(() => null)
      .then(photo => setLoaded({ path, photo }));
  }, [path, photoFiles]);

  if (path === null) return null;
  return loaded?.path === path ? loaded.photo : undefined;
}

export const photoSource = (jpegBase64: string): { uri: string } => ({
  uri: `data:image/jpeg;base64,${jpegBase64}`,
});
