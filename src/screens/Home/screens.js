/** The area's stack screens, as { name, component, options? }. */
export default [];
