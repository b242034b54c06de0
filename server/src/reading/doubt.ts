/** Notes a reason to ask the student before the reading is solved. The reason holds nothing of the line. */
export type Doubt = (reason: string) => void;
