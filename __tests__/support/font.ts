export default "font";
