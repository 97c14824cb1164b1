/** Returns a seeded generator of numbers in [0, 1) (the Park–Miller algorithm). */
export function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return function getRandomNumber() {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export function pickItem(getRandomNumber, items) {
  return items[Math.floor(getRandomNumber() * items.length)];
}
