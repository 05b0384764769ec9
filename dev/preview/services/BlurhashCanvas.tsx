import { decode } from 'blurhash';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlurhashViewProps } from '../../../src/services/services';

const SIZE = 32;

export function BlurhashCanvas({ blurhash, style }: BlurhashViewProps): React.JSX.Element {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const image = new ImageData(new Uint8ClampedArray(decode(blurhash, SIZE, SIZE)), SIZE, SIZE);
    canvasRef.current?.getContext('2d')?.putImageData(image, 0, 0);
  }, [blurhash]);

  return (
    <View style={[styles.container, style]}>
      <canvas ref={canvasRef} width={SIZE} height={SIZE} style={canvasStyle} />
    </View>
  );
}

const canvasStyle = { position: 'absolute', width: '100%', height: '100%' } as const;
const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
