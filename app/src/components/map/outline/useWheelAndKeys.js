/** A phone has neither. */
export default function useWheelAndKeys() {}
