import { isTyped } from '../rules/mistakes';
import Options from './parts/Options';
import type { ViewProps } from './parts/types';
import Typing from './parts/Typing';

export default function FillGapView(props: ViewProps<'fillGap'>) {
  return isTyped(props.task) ? <Typing {...props} /> : <Options {...props} />;
}
