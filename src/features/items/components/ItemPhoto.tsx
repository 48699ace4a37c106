import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

import { photoFolder } from '@/services/photos/folder';
import { IconTile, InitialTile } from '@/shared/components/Icon';
import { FIXED, ROUND, SIZE } from '@/shared/constants/theme';

interface Props {
  /** A name in the photo folder. */
  photo: string | null;
  /** A picture that is not stored yet, shown in its place. */
  pendingUri?: string | null;
  /** The item's, for an initial where there is no photo. */
  name?: string;
  size?: number;
}

export function ItemPhoto({ photo, pendingUri, name, size = SIZE.badge }: Props) {
  if (pendingUri) return <Picture uri={pendingUri} size={size} />;
  if (photo) return <StoredPhoto name={photo} size={size} />;
  return name ? <InitialTile name={name} size={size} /> : <IconTile name="image-outline" size={size} />;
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
      style={{ width: size, height: size, borderRadius: ROUND.control, backgroundColor: FIXED.white }}
    />
  );
}
