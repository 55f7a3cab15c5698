const ERROR_LEVEL = 50;

/** Removes and returns the errors logged so far, so that each one fails only one test. */
export const takeServerErrors = (world) =>
  world.logs.splice(0).filter(({ level }) => level >= ERROR_LEVEL);
