import MenuRow from '../../common/MenuRow.js';

export default function PermitRows({ links, onPress }) {
  return links.map((link) => (
    <MenuRow
      detail={`${link.business.address} · ${link.permitNumber}`}
      icon="storefront"
      key={link.id}
      onPress={() => onPress(link)}
      title={link.business.tradeName}
    />
  ));
}
