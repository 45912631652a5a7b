import { act, renderHook } from "@testing-library/react-native";

import { usePageTurning } from "../../../src/features/repertoire/hooks/usePageTurning";
import { lessonById } from "../../../src/features/repertoire/logic/lessons";
import { movesOf, pagesOf } from "../../../src/features/repertoire/logic/pages";

const pages = pagesOf(lessonById(2));
const trap = pages.findIndex(({ section }) => section === "trap");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function opened() {
  const { result } = await renderHook(() => usePageTurning(pages));
  return {
    result,
    turnTo: (index: number) => act(() => result.current.turnTo(index)),
    wait: () => act(() => jest.advanceTimersByTime(600)),
  };
}

test("reading on plays a step's moves one at a time, then stops", async () => {
  const { result, turnTo, wait } = await opened();
  expect(result.current.plies).toBe(0);
  await wait();
  expect(result.current.plies).toBe(1);

  await turnTo(1);
  expect(result.current).toMatchObject({ plies: 5, settled: false });
  await wait();
  await wait();
  expect(result.current).toMatchObject({ plies: 6, settled: true });
});

test("going back, or into another section, shows the position at once", async () => {
  const { result, turnTo } = await opened();
  await turnTo(trap - 1);
  await turnTo(trap);
  expect(result.current).toMatchObject({ plies: 16, settled: true });
  await turnTo(trap + 1);
  await turnTo(trap);
  expect(result.current).toMatchObject({ plies: 16, settled: true });
});

test("there is no page before the first or after the last", async () => {
  const { result, turnTo } = await opened();
  await turnTo(-1);
  await turnTo(pages.length);
  expect(result.current.index).toBe(0);
});

test("a page's moves are numbered, in French letters, with their mistakes", () => {
  expect(pages.slice(trap + 1, trap + 4).map(movesOf)).toEqual([
    "9. c3 Fe7 10. Te1 O-O 11. Cd4",
    "11… Dd7?",
    "12. Cxe6 Dxe6 13. Txe4",
  ]);
});
