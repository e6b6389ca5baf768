import { yupResolver } from '@hookform/resolvers/yup';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import { useId, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import ActionButton from '../common/ActionButton';
import SectionCard from '../common/SectionCard';
import ConfirmationDialog from '../form/ConfirmationDialog';
import FormDialog from '../form/FormDialog';
import FormField from '../form/FormField';
import TranslatedOptions from '../form/TranslatedOptions';
import { membersApi } from '../../services/membersApi';
import { productSchema } from '../../utils/formSchemas';

const SUGGESTED_TYPES = ['membership', 'travel', 'legal'];
const NEW_PRODUCT = { type: '', name: '' };

function ProductDialog({ memberId, product, onClose }) {
  const { t } = useTranslation();
  const [addProduct] = membersApi.useAddProductMutation();
  const [replaceProduct] = membersApi.useReplaceProductMutation();
  const typeListId = useId();
  const { id: productId, type, name, description, validFrom, validUntil } = product;
  const form = useForm({
    resolver: yupResolver(productSchema),
    defaultValues: {
      type,
      name,
      description: description ?? '',
      validFrom: validFrom ?? '',
      validUntil: validUntil ?? '',
    },
  });
  const saveProduct = values =>
    productId ? replaceProduct({ ...values, memberId, productId }) : addProduct({ ...values, memberId });

  return (
    <FormDialog form={form} title={t('console.members.product')} onSubmit={saveProduct} onClose={onClose}>
      <div className="flex gap-3">
        <FormField name="name" maxLength={100} />
        <FormField name="type" maxLength={100} list={typeListId} />
      </div>
      <datalist id={typeListId}>
        <TranslatedOptions values={SUGGESTED_TYPES} keyPrefix="console.members.productTypes" />
      </datalist>
      <div className="flex gap-3">
        <FormField name="validFrom" type="date" />
        <FormField name="validUntil" type="date" />
      </div>
      <FormField name="description" as="textarea" rows={3} maxLength={1000} />
    </FormDialog>
  );
}

export default function ProductsCard({ member: { id: memberId, products } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [removeProduct] = membersApi.useRemoveProductMutation();
  const [productToEdit, setProductToEdit] = useState(null);
  const [productToRemove, setProductToRemove] = useState(null);
  const formatPeriod = ({ validFrom, validUntil }) =>
    [
      validFrom && t('console.members.from', { date: formatDate(validFrom) }),
      validUntil && t('console.members.until', { date: formatDate(validUntil) }),
    ]
      .filter(Boolean)
      .join(' ');

  return (
    <SectionCard
      title={t('console.members.products')}
      action={
        <ActionButton icon={Plus} onClick={() => setProductToEdit(NEW_PRODUCT)}>
          {t('console.members.addProduct')}
        </ActionButton>
      }
    >
      {products.length === 0 && <p className="text-on-surface-variant">{t('console.members.noProducts')}</p>}
      {products.map(product => (
        <div key={product.id} className="flex items-center gap-2">
          <div className="min-w-0 flex-1">
            <p className="font-medium">{product.name}</p>
            <p className="secondary-text">{formatPeriod(product)}</p>
          </div>
          <ActionButton
            icon={Pencil}
            aria-label={t('console.editItem', { name: product.name })}
            onClick={() => setProductToEdit(product)}
          />
          <ActionButton
            variant="danger"
            icon={Trash2}
            aria-label={t('console.deleteItem', { name: product.name })}
            onClick={() => setProductToRemove(product)}
          />
        </div>
      ))}
      {productToEdit && (
        <ProductDialog memberId={memberId} product={productToEdit} onClose={() => setProductToEdit(null)} />
      )}
      {productToRemove && (
        <ConfirmationDialog
          title={t('console.deleteItem', { name: productToRemove.name })}
          text={t('console.members.removeProductText')}
          submitLabel={t('common.delete')}
          isDestructive
          onSubmit={() => removeProduct({ memberId, productId: productToRemove.id })}
          onClose={() => setProductToRemove(null)}
        />
      )}
    </SectionCard>
  );
}
