import { memo, useDeferredValue, type ComponentType } from 'react';
import type { TaskType } from '../content/types';
import BuildWordView from './BuildWordView';
import CapitaliseView from './CapitaliseView';
import ChooseSpellingView from './ChooseSpellingView';
import FillGapView from './FillGapView';
import ListenWriteView from './ListenWriteView';
import MarkKingsView from './MarkKingsView';
import MatchPairsView from './MatchPairsView';
import type { ViewProps } from './parts/types';
import RelatedWordView from './RelatedWordView';
import SortView from './SortView';
import SwingSyllablesView from './SwingSyllablesView';

const views: { [Type in TaskType]: ComponentType<ViewProps<Type>> } = {
  markKings: MarkKingsView,
  swingSyllables: SwingSyllablesView,
  listenWrite: ListenWriteView,
  buildWord: BuildWordView,
  chooseSpelling: ChooseSpellingView,
  fillGap: FillGapView,
  sort: SortView,
  capitalise: CapitaliseView,
  matchPairs: MatchPairsView,
  relatedWord: RelatedWordView,
};

function Board<Type extends TaskType>(
  props: Omit<ViewProps<Type>, 'disabled'>,
) {
  // Disabling changes nothing visible, so it need not delay the feedback frame.
  const disabled = useDeferredValue(props.state === 'solved');
  const TypeView: ComponentType<ViewProps<Type>> =
    views[props.task.type as Type];
  return <TypeView {...props} disabled={disabled} />;
}

export default memo(Board);
