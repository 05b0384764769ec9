import { useNavigation } from '@react-navigation/native';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { RootStackParamList } from '../../navigation/routes';

interface ViewerOpener {
  /** Attach it to the view from whose rectangle the photo expands. */
  originRef: RefObject<View | null>;
  openViewer(): void;
}

export function useOpenViewer(params: Omit<RootStackParamList['PhotoViewer'], 'origin'>): ViewerOpener {
  const navigation = useNavigation();
  const originRef = useRef<View>(null);
  return {
    originRef,
    openViewer: () =>
      originRef.current?.measureInWindow((x, y, width, height) =>
        navigation.navigate('PhotoViewer', { ...params, origin: { x, y, width, height } }),
      ),
  };
}
