import { useEffect, useState } from 'react';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HelpDialog } from '../src/components';
import { TaskView } from '../src/exercises';
import '../src/i18n';
import type { Turn } from '../src/rules/run';
import './page.css';

declare global {
  interface Window {
    /** Draws a task in any state, or one step of its help, for `npm run fit`. */
    showTurn(turn: Turn, helpStep?: number): Promise<void>;
  }
}

type Shown = { turn: Turn; helpStep?: number; onDrawn: () => void };

const ignore = () => {};

function Preview() {
  const [shown, setShown] = useState<Shown>();
  useEffect(() => {
    window.showTurn = (turn, helpStep) =>
      new Promise(onDrawn => setShown({ turn, helpStep, onDrawn }));
    if (shown) {
      // A Modal mounts its portal one render after its parent.
      requestAnimationFrame(() => shown.onDrawn());
    }
  }, [shown]);

  if (!shown) {
    return null;
  }
  const { turn, helpStep } = shown;
  const { hint, example, type } = turn.task;
  return helpStep === undefined ? (
    <TaskView
      turn={turn}
      index={2}
      total={8}
      silence={type === 'listenWrite' ? 'soundOff' : null}
      onChange={ignore}
      onListen={ignore}
      onTake={ignore}
      onSubmit={ignore}
      onHelp={ignore}
      onLeave={ignore}
    />
  ) : (
    <HelpDialog
      texts={[hint]}
      example={example?.slice(helpStep)}
      onListen={ignore}
      onVideo={ignore}
      onClose={ignore}
    />
  );
}

function Page() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Preview />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent('Preview', () => Page);
AppRegistry.runApplication('Preview', {
  rootTag: document.getElementById('root'),
});
