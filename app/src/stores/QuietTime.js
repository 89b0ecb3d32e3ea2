/**
 * Around a complaint, the app makes no signed-in request by itself, since the two
 * could be matched by their timing. Once a person has asked for one, more give
 * nothing further away, until a complaint is tried again.
 */
export default class QuietTime {
  #isNeeded;
  #lifted = false;

  constructor(isNeeded) {
    this.#isNeeded = isNeeded;
  }

  get isOn() {
    return !this.#lifted && this.#isNeeded();
  }

  /** Runs a task that a person asked for. */
  ask(task) {
    this.lift();
    return task();
  }

  lift() {
    this.#lifted = true;
  }

  resume() {
    this.#lifted = false;
  }
}
