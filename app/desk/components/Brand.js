import logo from '../../web/favicon.svg';

export default function Brand() {
  return (
    <span className="brand">
      <img alt="" src={logo} />
      <span>Review Desk</span>
    </span>
  );
}
