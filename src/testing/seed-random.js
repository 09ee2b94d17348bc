// Makes Math.random repeatable, in Jest and in a page. It must run before lodash loads, which keeps its own reference.

let state = 20270106;

Math.random = () => {
  state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
  return state / 2 ** 32;
};
