/** Starts a hold and returns the function that ends it. */
export type Hold = () => () => void;

/** Keeps a switch on while anyone holds it, so that screens can overlap. */
export function countHolds(setOn: (on: boolean) => void): Hold {
  const holders = new Set<object>();
  return () => {
    const holder = {};
    holders.add(holder);
    setOn(true);
    return () => {
      holders.delete(holder);
      setOn(holders.size > 0);
    };
  };
}
