import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Draggable from '../../src/exercises/parts/Draggable';
import useDragBoard from '../../src/exercises/parts/useDragBoard';

describe('a Draggable whose parent renders again', () => {
  const Word = jest.fn(({ text }) => <Text>{text}</Text>);
  let board;

  function createDraggable({ text = 'Hund', onTap = () => {} } = {}) {
    return (
      <Draggable
        board={board}
        id="Hund"
        label="Hund"
        onTop={false}
        disabled={false}
        onTap={onTap}
        onLift={() => {}}
        onDrop={() => {}}
      >
        <Word text={text} />
      </Draggable>
    );
  }

  function getGesture() {
    return screen.UNSAFE_getByType(GestureDetector).props.gesture;
  }

  beforeEach(() => {
    board = renderHook(useDragBoard).result.current;
    render(createDraggable(), { wrapper: GestureHandlerRootView });
    Word.mockClear();
  });

  test('does not render equal children again', () => {
    screen.rerender(createDraggable());
    expect(Word).not.toHaveBeenCalled();
  });

  test('shows changed children', () => {
    screen.rerender(createDraggable({ text: 'Hunde' }));
    expect(screen.getByText('Hunde')).toBeOnTheScreen();
  });

  test('keeps its gesture configuration when its children change', () => {
    const { config } = getGesture();
    screen.rerender(createDraggable({ text: 'Hunde' }));
    expect(getGesture().config).toBe(config);
  });

  test('calls the latest onTap', () => {
    const onTap = jest.fn();
    screen.rerender(createDraggable({ onTap }));
    fireEvent.press(screen.getByRole('button'));
    expect(onTap).toHaveBeenCalledTimes(1);
  });
});
