import { useState } from 'react';
import type { View } from 'react-native';

export type Point = { x: number; y: number };

/** A drop this close to a target still counts. */
const REACH = 14;

function createDragBoard() {
  const targets = new Map<string, View | null>();
  const targetRefs = new Map<string, (view: View | null) => void>();
  return {
    /** Where a piece was when it left its place, so that it glides on from there. */
    departures: new Map<string, Point>(),

    /** A stable ref callback that registers a view as the drop target `name`. */
    target(name: string) {
      if (!targetRefs.has(name)) {
        targetRefs.set(name, view => {
          targets.set(name, view);
        });
      }
      return targetRefs.get(name);
    },

    /** The nearest of the named targets within reach of the point. */
    targetAt(
      { x, y }: Point,
      names: string[],
      reach = REACH,
    ): string | undefined {
      return names
        .map(name => {
          const { left, right, top, bottom } = targets
            .get(name)!
            .getBoundingClientRect();
          const distance = Math.hypot(
            Math.max(left - x, 0, x - right),
            Math.max(top - y, 0, y - bottom),
          );
          return { name, distance };
        })
        .filter(({ distance }) => distance <= reach)
        .sort((a, b) => a.distance - b.distance)[0]?.name;
    },
  };
}

export type DragBoard = ReturnType<typeof createDragBoard>;

export default function useDragBoard(): DragBoard {
  return useState(createDragBoard)[0];
}
