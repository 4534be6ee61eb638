import { memo } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import pictures from '../theme/pictures.json';

type Props = { name: string; size: number };

const drawings: Record<string, string> = pictures;
const astCache = new Map<string, JsxAST | null>();

function getAst(name: string) {
  if (!astCache.has(name)) {
    astCache.set(
      name,
      parse(`<svg viewBox="0 0 32 32">${drawings[name]}</svg>`),
    );
  }
  return astCache.get(name)!;
}

function Picture({ name, size }: Props) {
  return (
    <View aria-hidden>
      <SvgAst ast={getAst(name)} override={{ width: size, height: size }} />
    </View>
  );
}

export default memo(Picture);
