import { observer } from 'mobx-react';
import { COMPLAINT_CATEGORIES } from '../../../../rules/complaints.js';
import FormChoice from '../../common/form/FormChoice.js';
import { useForm } from '../../common/form/formContext.js';
import Notice from '../../common/Notice.js';
import { t } from '../../i18n.js';

const options = () =>
  COMPLAINT_CATEGORIES.map((value) => ({
    title: t(`terms.categories.${value}`),
    value,
  }));

export default observer(function CategoryStep() {
  const { form } = useForm();
  return (
    <>
      <FormChoice
        label="What happened?"
        labeledAbove
        name="category"
        options={options()}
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
