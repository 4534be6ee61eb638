import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import pictures from '../theme/pictures.json';

type Props = { name: string; size: number };

const drawings: Record<string, string> = pictures;

function Picture({ name, size }: Props) {
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 32 32">${drawings[name]}</svg>`}
        width={size}
        height={size}
      />
    </View>
  );
}

export default memo(Picture);
