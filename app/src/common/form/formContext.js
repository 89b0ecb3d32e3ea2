import { createContext, useContext } from 'react';

/** `{ form, errors, frames, inputs, submit }`: the state, its views by field name, and its action. */
export const FormContext = createContext(null);

export const useForm = () => useContext(FormContext);

/** A ref that keeps a view in one of the context's maps while it is mounted. */
export const enrolled = (views, name) => (view) => {
  if (view) views.set(name, view);
  else views.delete(name);
};
