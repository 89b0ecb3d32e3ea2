export default { exit: 'Salir' };
