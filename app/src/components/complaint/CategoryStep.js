import { observer } from 'mobx-react';
import { COMPLAINT_CATEGORIES } from '../../../../rules/complaints.js';
import ChoiceEntry from '../../common/form/ChoiceEntry.js';
import { useForm } from '../../common/form/formContext.js';
import Notice from '../../common/Notice.js';

const OPTIONS = Object.entries(COMPLAINT_CATEGORIES).map(([value, title]) => ({
  title,
  value,
}));

export default observer(function CategoryStep() {
  const { form } = useForm();
  return (
    <>
      <ChoiceEntry
        label="What happened?"
        labeledAbove
        name="category"
        options={OPTIONS}
      />
      {form.values.category === 'human_trafficking' && (
        <Notice
          icon="phone"
          live
          text="Call 1-888-373-7888 or text 233733, at any hour."
          title="National Human Trafficking Hotline"
          tone="urgent"
        />
      )}
    </>
  );
});
