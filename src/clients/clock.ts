export type Clock = {
  getNow: () => Date;
};
