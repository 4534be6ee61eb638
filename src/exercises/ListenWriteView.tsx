import type { ViewProps } from './parts/types';
import Typing from './parts/Typing';

export default function ListenWriteView(props: ViewProps<'listenWrite'>) {
  return <Typing {...props} />;
}
