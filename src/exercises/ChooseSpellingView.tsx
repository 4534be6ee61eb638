import Options from './parts/Options';
import type { ViewProps } from './parts/types';

export default function ChooseSpellingView(props: ViewProps<'chooseSpelling'>) {
  return <Options {...props} />;
}
