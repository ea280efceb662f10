// Every screen test starts on Saturday 12 June 2027 at 10:00 in London.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-06-12T09:00:00.000Z") });
});
