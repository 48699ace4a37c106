import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

import { photoFolder } from '@/services/photos/folder';
import { IconTile } from '@/shared/components/Icon';
import { ROUND, SIZE } from '@/shared/constants/theme';

interface Props {
  /** A name in the photo folder. */
  photo: string | null;
  /** A picture that is not stored yet, shown in its place. */
  pendingUri?: string | null;
  size?: number;
}

export function ItemPhoto({ photo, pendingUri, size = SIZE.badge }: Props) {
  if (pendingUri) return <Picture uri={pendingUri} size={size} />;
  return photo ? <StoredPhoto name={photo} size={size} /> : <IconTile name="package-variant-closed" size={size} />;
}

function StoredPhoto({ name, size }: { name: string; size: number }) {
  const { data: uri } = useQuery({
    queryKey: ['photo', name],
    queryFn: () => photoFolder.uriOf(name),
    staleTime: 'static',
    throwOnError: false,
  });
  return uri ? <Picture uri={uri} size={size} /> : <IconTile name="image-outline" size={size} />;
}

function Picture({ uri, size }: { uri: string; size: number }) {
  return (
    <Image
      source={{ uri }}
      aria-label="Item photo"
      resizeMethod="resize"
      style={{ width: size, height: size, borderRadius: ROUND.control }}
    />
  );
}
