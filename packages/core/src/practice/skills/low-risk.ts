/** Words for actions and things that cannot hurt anyone when the steps are wrong or out of order. */
export const LOW_RISK_WORDS = `
  use using open opening close closing put putting take taking make making fold folding stack stacking sort sorting
  match matching find finding pack packing tidy tidying hang hanging draw drawing colour colouring paint painting
  write writing copy copying trace tracing read reading count counting play playing blow blowing wrap wrapping
  stick sticking turn turning deal dealing shuffle shuffling return returning borrow borrowing choose choosing
  water watering hand handing give giving set setting get getting ready away up out off back own new simple
  paper card envelope letter book library page pencil pen crayon chalk ruler rubber eraser folder binder worksheet
  sticker stamp label name picture shape pattern number word sentence whiteboard tray box bag peg drawer desk
  jigsaw puzzle block brick lego dice domino board game snap toy puppet doll teddy bubble playdough beanbag
  towel napkin sock shirt jumper clothes hat apron blanket present gift plant seed register timetable diary
`;
