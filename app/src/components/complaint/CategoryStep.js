import { observer } from 'mobx-react';
import { COMPLAINT_CATEGORIES } from '../../../../rules/complaints.js';
import FormChoice from '../../common/form/FormChoice.js';
import { useForm } from '../../common/form/formContext.js';
import { t } from '../../i18n.js';
import HotlineNotice from '../safety/HotlineNotice.js';

const options = () =>
  COMPLAINT_CATEGORIES.map((value) => ({
    title: t(`terms.categories.${value}`),
    value,
  }));

export default observer(function CategoryStep() {
  const isTrafficking = useForm().form.values.category === 'human_trafficking';
  return (
    <>
      <FormChoice
        label={t('complaint.steps.category')}
        labeledAbove
        name="category"
        options={options()}
      />
      {isTrafficking && <HotlineNotice live />}
    </>
  );
});
